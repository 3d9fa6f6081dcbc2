import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { useAccount, useApi } from '../../api/SessionProvider';
import { CURSOR_PAGING } from '../../api/usePagedQuery';
import { useRefreshQueries } from '../../api/useRefreshQueries';
import { navigateToPath } from '../../lib/navigation';

const INBOX_KEY = ['notifications'];

export function useInbox() {
  const { api, isGuest } = useAccount();
  const query = useInfiniteQuery({
    ...PERSISTED_QUERY,
    ...CURSOR_PAGING,
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/me/notifications', { params: { query: { cursor } } })),
    enabled: !isGuest,
    staleTime: 0,
  });
  const pages = query.data?.pages;
  const notifications = useMemo(() => pages?.flatMap(({ items }) => items) ?? [], [pages]);
  return { query, notifications, unreadCount: pages?.[0].unreadCount ?? 0 };
}

function markItemRead(pages, notificationId) {
  const isTarget = ({ id, isRead }) => id === notificationId && !isRead;
  if (!pages.some(({ items }) => items.some(isTarget))) return pages;

  return pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (isTarget(item) ? { ...item, isRead: true } : item)),
    unreadCount: page.unreadCount - 1,
  }));
}

/** A failure is not reported: the item shows as unread again after the next fetch. */
function useMarkRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationId) =>
      api.POST('/v1/me/notifications/{notificationId}/read', {
        params: { path: { notificationId } },
      }),
    onMutate: (notificationId) =>
      queryClient.setQueryData(
        INBOX_KEY,
        (data) => data && { ...data, pages: markItemRead(data.pages, notificationId) },
      ),
    onSuccess: useRefreshQueries(INBOX_KEY),
  });
}

/** A notification can concern any server data, except what is declared never to go stale. */
export function refreshServerData({ queryClient }) {
  return queryClient.invalidateQueries({
    predicate: ({ options }) => options.staleTime !== Infinity,
  });
}

/** Without a push, the cache may predate what an unread notification announces. */
export function useOpenNotification() {
  const account = useAccount();
  const markRead = useMarkRead();

  return function openNotification({ id, path, isRead = false }) {
    if (!isRead) {
      refreshServerData(account);
      markRead.mutate(id);
    }
    navigateToPath(path);
  };
}

/** Takes the newest notification on screen, so that a later one stays unread. */
export function useMarkAllRead() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ createdAt }) =>
      api.POST('/v1/me/notifications/read', { body: { createdUntil: createdAt } }),
    onSuccess: useRefreshQueries(INBOX_KEY),
  });
}
