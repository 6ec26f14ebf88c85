import { isPremium } from './userService.js';

export function serializeUser({ clock, pushSender }, user) {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    locale: user.locale,
    timeZone: user.timeZone,
    isPremium: isPremium(user, clock.now()),
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    notifyItemGiven: Boolean(user.notifyItemGiven),
    notifyDailySummary: Boolean(user.notifyDailySummary),
    isPushAvailable: pushSender !== null,
    createdAt: user.createdAt.toISOString(),
  };
}
