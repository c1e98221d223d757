import { randomBytes } from 'node:crypto';
import { CODE_DIGITS, ProviderRefusal } from '@swapshelf/contracts/sign-in';
import { MINUTE, type Clock } from '../../adapters/clock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { Digests } from '../../platform/digests.ts';
import { CODE_ATTEMPTS, CODE_MINUTES, randomCode } from './one-time-codes.ts';
import type { Deliver } from './code-mail.ts';
import { SESSION_MS, type SignInTokens } from './sign-in-tokens.ts';
import * as queries from './sign-in.queries.ts';
import type { Step, User } from './sign-in.tables.ts';

/** Counts a code against the limits, for the caller who asked for it. */
export type Courier = (email: string) => Promise<Deliver>;

interface Dependencies {
  db: Db;
  clock: Clock;
  digests: Digests;
  tokens: SignInTokens;
}

const masked = (email: string) => email.replace(/^(.).*@(.).*$/, '$1***@$2***');

const deliveryDetails = ({ email }: User) => ({
  AttributeName: 'email',
  DeliveryMedium: 'EMAIL',
  Destination: masked(email),
});

const invalidSession = () =>
  new ProviderRefusal('NotAuthorizedException', 'Invalid session for the user');

/** The built-in provider. Its replies and refusals carry Cognito's names. */
export function createSignInService({ db, clock, digests, tokens }: Dependencies) {
  async function requireUser(email: string) {
    const user = await queries.findUser(db, 'email', email);
    if (!user) throw new ProviderRefusal('UserNotFoundException', 'User does not exist');
    return user;
  }

  async function openChallenge({ subject }: User, step: Step, code?: string) {
    const session = randomBytes(32).toString('base64url');
    await queries.insertChallenge(db, {
      session_hash: digests.of(session),
      subject,
      step,
      code_hash: code ? digests.of(`${subject} ${code}`) : null,
      expires_at: new Date(clock.now().getTime() + CODE_MINUTES * MINUTE),
    });
    return session;
  }

  async function spend({ subject }: User, step: Step, sessionHash: string) {
    const spent = await queries.spendChallenge(db, subject, step, sessionHash);
    if (!spent || spent.expires_at <= clock.now()) throw invalidSession();
  }

  async function acceptCode(user: User, step: Step, code: string, session?: string) {
    const sessionHash = session === undefined ? undefined : digests.of(session);
    const challenge = await queries.attemptChallenge(db, user.subject, step, sessionHash);
    if (!challenge || challenge.expires_at <= clock.now()) {
      throw step === 'sign_up'
        ? new ProviderRefusal('ExpiredCodeException', 'Request a new code')
        : invalidSession();
    }
    if (challenge.attempts > CODE_ATTEMPTS)
      throw new ProviderRefusal('TooManyFailedAttemptsException', 'Request a new code');
    if (!digests.matches(`${user.subject} ${code}`, challenge.code_hash ?? ''))
      throw new ProviderRefusal('CodeMismatchException', 'Invalid code');
    await spend(user, step, challenge.session_hash);
    await queries.confirmUser(db, user.subject);
  }

  async function sendSignUpCode(user: User, deliver: Deliver) {
    const code = randomCode(CODE_DIGITS.signUp);
    await queries.deleteChallenges(db, user.subject, 'sign_up');
    const Session = await openChallenge(user, 'sign_up', code);
    await deliver(code);
    return { CodeDeliveryDetails: deliveryDetails(user), Session };
  }

  async function sendSignInCode(user: User, courier: Courier) {
    const deliver = await courier(user.email);
    const code = randomCode(CODE_DIGITS.signIn);
    const Session = await openChallenge(user, 'sign_in', code);
    await deliver(code);
    return {
      ChallengeName: 'EMAIL_OTP',
      ChallengeParameters: {
        CODE_DELIVERY_DELIVERY_MEDIUM: 'EMAIL',
        CODE_DELIVERY_DESTINATION: masked(user.email),
      },
      Session,
    };
  }

  return {
    async signUp(email: string, courier: Courier) {
      const taken = new ProviderRefusal('UsernameExistsException', 'User already exists');
      if (await queries.findUser(db, 'email', email)) throw taken;
      const deliver = await courier(email);
      const user = await queries.insertUser(db, email, clock.now());
      if (!user) throw taken;
      const sent = await sendSignUpCode(user, deliver);
      return { UserSub: user.subject, UserConfirmed: false, ...sent };
    },

    async resendSignUpCode(email: string, courier: Courier) {
      const user = await requireUser(email);
      if (user.confirmed)
        throw new ProviderRefusal('InvalidParameterException', 'User is already confirmed');
      const { CodeDeliveryDetails } = await sendSignUpCode(user, await courier(email));
      return { CodeDeliveryDetails };
    },

    async confirmSignUp(email: string, code: string) {
      const user = await requireUser(email);
      if (user.confirmed)
        throw new ProviderRefusal('NotAuthorizedException', 'User is already confirmed');
      await acceptCode(user, 'sign_up', code);
      return { Session: await openChallenge(user, 'confirmed') };
    },

    async signInAfterConfirming(email: string, session: string) {
      const user = await requireUser(email);
      await spend(user, 'confirmed', digests.of(session));
      return tokens.open(user);
    },

    sendCode: async (email: string, courier: Courier) =>
      sendSignInCode(await requireUser(email), courier),

    offerChallenges: async (email: string) => ({
      ChallengeName: 'SELECT_CHALLENGE',
      AvailableChallenges: ['EMAIL_OTP'],
      ChallengeParameters: {},
      Session: await openChallenge(await requireUser(email), 'select'),
    }),

    async selectCode(email: string, session: string, courier: Courier) {
      const user = await requireUser(email);
      await spend(user, 'select', digests.of(session));
      return sendSignInCode(user, courier);
    },

    async answerCode(email: string, session: string, code: string) {
      const user = await requireUser(email);
      await acceptCode(user, 'sign_in', code, session);
      return tokens.open(user);
    },

    refresh: tokens.refresh,
    revoke: tokens.revoke,
    /** Takes the user's codes and sessions with it. */
    deleteUser: queries.deleteUser,
    sweep: () => queries.sweep(db, clock.now(), new Date(clock.now().getTime() - SESSION_MS)),
  };
}
export type SignInService = ReturnType<typeof createSignInService>;
