// Expo's own generator needs crypto.randomUUID, which browsers withhold on plain http.
export { v4 as uuid } from 'uuid';
