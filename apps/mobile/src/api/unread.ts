import { create } from 'zustand';

/** How many threads hold something unread. Apart from `live`, to keep the first download small. */
export const useUnread = create(() => ({ total: 0, received: 0, sent: 0, messages: 0 }));
