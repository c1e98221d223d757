import {
  getThread,
  getUnreadCounts,
  listMessages,
  listThreads,
  markThreadRead,
  openThread,
  sendMessage,
} from '@swapshelf/contracts/messages';
import type { Api } from '../../platform/http/api.ts';
import type { MessagesService } from './messages.service.ts';

export function registerMessageRoutes(api: Api, messages: MessagesService) {
  api.route(openThread, ({ viewer, params }) => messages.openThread(viewer.id, params.id));
  api.route(listThreads, ({ viewer, query }) => messages.listThreads(viewer.id, query.cursor));
  api.route(getUnreadCounts, ({ viewer }) => messages.unreadCounts(viewer.id));
  api.route(getThread, ({ viewer, params }) => messages.getThread(viewer.id, params.id));
  api.route(listMessages, ({ viewer, params, query }) =>
    messages.listMessages(viewer.id, params.id, query.cursor),
  );
  api.route(sendMessage, ({ viewer, params, body }) => messages.send(viewer.id, params.id, body));
  api.route(markThreadRead, ({ viewer, params, body }) =>
    messages.markRead(viewer.id, params.id, body.position),
  );
}
