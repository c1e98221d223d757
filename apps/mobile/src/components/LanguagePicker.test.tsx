import { screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { renderScreen } from '../../test/render';
import { restoreLanguage } from '../i18n/language';
import { storage } from '../platform/storage';
import { LanguagePicker } from './LanguagePicker';

test('the first of the phone’s languages that we have is used, until another is chosen', async () => {
  const [phone] = getLocales();
  jest.mocked(getLocales).mockReturnValue([
    { ...phone, languageCode: 'mt' },
    { ...phone, languageCode: 'de' },
  ]);
  await restoreLanguage();
  await renderScreen(<LanguagePicker />);
  expect(screen.getByRole('radio', { name: 'Wie das Gerät' })).toBeChecked();

  await userEvent.press(screen.getByRole('radio', { name: 'English' }));
  expect(await screen.findByRole('radio', { name: 'Same as this device' })).not.toBeChecked();
  expect(await storage.getItem('language')).toBe('en');
});
