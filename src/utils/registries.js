import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { LIMITS } from '../api/generated/limits';

const DAYS_PER_WEEK = 7;
const DAY_COUNTDOWN_THRESHOLD = 14;
const MAX_OVERDUE_DAYS = 14;

export const isActiveRegistry = (registry) => registry.status === 'active';

/** True until the owner announces the birth or archives the registry. */
export const isAwaitingBirth = (registry) => isActiveRegistry(registry) && !registry.birthDate;

export const getOwnerName = (owner) => owner.displayName ?? owner.email;

export const countGivenItems = (items) => items.filter((item) => item.status === 'given').length;

/** Registries joined by invitation do not count towards the free tier's limit. */
export function hasReachedRegistryLimit({ user, registries }) {
  if (user.isPremium) return false;
  const createdRegistries = registries.filter((registry) => registry.creatorId === user.id);
  return createdRegistries.filter(isActiveRegistry).length >= LIMITS.freeActiveRegistries;
}

/** @returns {{ type: 'weeks' | 'days' | 'today' | 'overdue', count?: number } | null} */
export function getCountdown(registry, now) {
  if (!registry.dueDate || !isAwaitingBirth(registry)) return null;
  const dayCount = differenceInCalendarDays(parseISO(registry.dueDate), now);
  if (dayCount >= DAY_COUNTDOWN_THRESHOLD)
    return { type: 'weeks', count: Math.round(dayCount / DAYS_PER_WEEK) };
  if (dayCount > 0) return { type: 'days', count: dayCount };
  if (dayCount === 0) return { type: 'today' };
  return dayCount >= -MAX_OVERDUE_DAYS ? { type: 'overdue' } : null;
}
