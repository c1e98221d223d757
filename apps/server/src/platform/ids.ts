import { v7 } from 'uuid';

/** Ids rise with time, which keeps indexes compact and breaks ties in order of creation. */
export const newId = (): string => v7();
