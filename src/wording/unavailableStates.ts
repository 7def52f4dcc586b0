/** What a screen says when it has no council or shared verdict to show. */
export const UNAVAILABLE_STATES = {
  deleted: {
    title: 'This council was deleted',
    message: 'It’s no longer in your History. If it had no verdict yet, no question was used.',
  },
  error: {
    title: 'We couldn’t open this council',
    message: 'Something went wrong on our side. Try again in a moment.',
  },
  offline: {
    title: 'You’re offline',
    message: 'This council isn’t saved on this device. It will open here when you’re back online.',
  },
  share_unavailable: {
    title: 'This verdict is no longer available',
    message: 'Its owner may have turned off the link or deleted it. Ask them for a new link.',
  },
  share_unreachable: {
    title: 'We couldn’t load this verdict',
    message: 'Check your connection and try again.',
  },
} as const;

export type UnavailableReason = keyof typeof UNAVAILABLE_STATES;
