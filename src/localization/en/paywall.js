import {format} from 'date-fns/format';
import {FREE_ALERTS, FREE_PAIRS} from 'engine/alerts/limits';

const dateOf = instant => format(new Date(instant), 'd MMM yyyy');

export const paywall = {
  title: 'Premium',
  limit: {
    scans: 'You have used today’s free scans. Live prices stay free.',
    pairs: `The free plan holds ${FREE_PAIRS} watchlist pairs.`,
    alerts: `The free plan holds ${FREE_ALERTS} alerts, paused and triggered ones included.`,
  },
  benefits: {
    scans: 'Unlimited scans',
    pairs: 'Unlimited watchlist pairs',
    alerts: 'Unlimited alerts',
    recognition: 'AI-enhanced recognition of split prices and labels',
    ads: 'Ad-free, as the whole app is',
    early: 'Early access to new features',
  },
  plan: 'Plan',
  product: {
    yearly: price => `Yearly\n${price}`,
    monthly: price => `Monthly\n${price}`,
  },
  noProducts: 'The plans could not be loaded.',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  noCharge: 'This is a test store. No money is charged.',
  unlocked: 'Premium is on',
  status: entitlement => {
    const {premium, expiresAt, renews} = entitlement ?? {};
    if (!expiresAt) {
      return premium ? 'Premium' : 'Free plan';
    }
    return premium
      ? `Premium, ${renews ? 'renews' : 'ends'} on ${dateOf(expiresAt)}`
      : `Free plan. Premium ended on ${dateOf(expiresAt)}`;
  },
  failure: {
    cancelled: 'Cancelled. Nothing has changed.',
    purchaseFailed: 'The purchase failed. Nothing has changed.',
    restoreFailed: 'Restoring failed. Nothing has changed.',
    nothingToRestore: 'There is no active subscription to restore.',
    changeFailed: 'The subscription could not be changed. Try again.',
  },
  testStore: 'Test store',
  nextAnswer: 'Its answer to the next purchase or restore',
  answer: {approved: 'Approve', cancelled: 'Cancel', failed: 'Fail'},
  cancel: 'Cancel subscription',
  lapse: 'End subscription now',
  lapseHelp: `When Premium ends, your ${FREE_PAIRS} oldest pairs and their ${FREE_ALERTS} oldest alerts keep working. The rest are kept, read-only.`,
};
