import type {RateLimit} from '../../platform';

/** Tight for one account or mailbox, and wide for an office behind one address. */
export const LIMITS = {
  guessesFromAddress: {name: 'guess', most: 10, minutes: 15},
  guessesFromAnywhere: {name: 'guess-anywhere', most: 50, minutes: 15},
  attemptsFromAddress: {name: 'attempt', most: 300, minutes: 1},
  mailsToMailbox: {name: 'mail-to', most: 5, minutes: 15},
  invitationsFromAnywhere: {name: 'invite-anywhere', most: 20, minutes: 15},
  mailsFromSender: {name: 'mail-from', most: 200, minutes: 60},
} satisfies Record<string, RateLimit>;
