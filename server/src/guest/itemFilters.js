import { countBy, maxBy, partition, pickBy, sortBy } from 'es-toolkit';
import { SCHEMAS } from '../common/apiSpec.js';
import { getCurrencyDigits } from '../common/currency.js';

// `min` is inclusive and `max` exclusive, in budget units.
const BUDGET_RANGES = {
  'under-25': { min: 0, max: 25 },
  '25-50': { min: 25, max: 50 },
  '50-100': { min: 50, max: 100 },
  'over-100': { min: 100, max: Infinity },
};

const SORT_DIRECTIONS = { 'price-asc': 1, 'price-desc': -1 };

/** The values that each query parameter of the page accepts. */
export const QUERY_VALUES = {
  budget: Object.keys(BUDGET_RANGES),
  category: SCHEMAS.ItemCategory.enum,
  available: ['1'],
  mustHave: ['1'],
  secondHand: ['1'],
  sort: Object.keys(SORT_DIRECTIONS),
  preview: ['1'],
};

/** Drops unknown parameters and values. The result has a fixed key order, so it can be part of a cache key. */
export function parsePageQuery(query) {
  const entries = Object.keys(QUERY_VALUES).map((name) => [name, query[name]]);
  return Object.fromEntries(entries.filter(([name, value]) => QUERY_VALUES[name].includes(value)));
}

export function formatPageUrl(registryPath, query) {
  const search = String(new URLSearchParams(pickBy(query, Boolean)));
  return search ? `${registryPath}?${search}` : registryPath;
}

// One major unit, or 100 in a currency without decimals: the first range ends at €25 and at ¥2,500.
const getBudgetUnit = (currency) => 10 ** Math.max(getCurrencyDigits(currency), 2);

function getCostInBudgetUnits({ price, suggestedBudget, currency }) {
  const amount = price ?? suggestedBudget;
  return amount === null ? null : amount / getBudgetUnit(currency);
}

/** The ranges in minor units of the registry's most used currency. Empty if no item has an amount. */
export function listBudgetRanges(items) {
  const pricedItems = items.filter((item) => getCostInBudgetUnits(item) !== null);
  if (pricedItems.length === 0) return [];

  const itemCounts = countBy(pricedItems, (item) => item.currency);
  const currency = maxBy(Object.keys(itemCounts), (code) => itemCounts[code]);
  const unit = getBudgetUnit(currency);
  return Object.entries(BUDGET_RANGES).map(([value, { min, max }]) => ({
    value,
    currency,
    min: min * unit,
    max: max * unit,
  }));
}

function matchesBudget(item, budget) {
  if (item.isGroupGift && item.status === 'available') return true;
  const cost = getCostInBudgetUnits(item);
  const { min, max } = BUDGET_RANGES[budget];
  return cost !== null && cost >= min && cost < max;
}

export function matchesFilters(item, { budget, category, available, mustHave, secondHand }) {
  return (
    (!budget || matchesBudget(item, budget)) &&
    (!category || item.category === category) &&
    (!available || item.status === 'available') &&
    (!mustHave || item.isMustHave) &&
    (!secondHand || item.acceptsSecondHand)
  );
}

function sortByCost(items, direction) {
  const [unpricedItems, pricedItems] = partition(items, (item) => getCostInBudgetUnits(item) === null);
  return [...sortBy(pricedItems, [(item) => direction * getCostInBudgetUnits(item)]), ...unpricedItems];
}

/** The owner's order unless `sort` is set. Given items come last. */
export function sortItems(items, sort) {
  const orderedItems = sort ? sortByCost(items, SORT_DIRECTIONS[sort]) : items;
  return partition(orderedItems, (item) => item.status === 'available').flat();
}
