import { pickBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { selectPrefillValues, toPriceValues } from '../utils/productPrefill';
import { suggestProductName } from '../utils/productNames';
import { useAccountState, useApi } from './useAccount';
import { useFormatters } from './useFormatters';

const IDLE_STATE = { status: 'idle' };
const UNREADABLE_PRODUCT = { name: null, imageUrl: null, price: null, priceCandidate: null };

/** Collects the names of the fields whose value changes, even if it changes back. */
function trackEditedFields(form) {
  const initialValues = form.getValues();
  const editedFieldNames = new Set();
  const stopTracking = form.subscribe({
    formState: { values: true },
    callback({ values }) {
      for (const name of Object.keys(values)) {
        if (values[name] !== initialValues[name]) editedFieldNames.add(name);
      }
    },
  });
  return { editedFieldNames, stopTracking };
}

/**
 * Prefills the item form from a shop's page, without overwriting the user's input. A product's name does replace
 * `defaultName`, which the user did not type.
 *
 * `status` is 'idle', 'fetching', 'found' or 'unreadable'. `suggestedPriceValues` and `skippedValues` (the shop's
 * details, when the user's were kept) are form values for `applyValues`, or absent.
 */
export function useProductFetch(form, { defaultName = '', lockedCurrency }) {
  const api = useApi();
  const isOnline = useAccountState((state) => state.isOnline);
  const { locale } = useFormatters();
  const [state, setState] = useState(IDLE_STATE);
  const abortController = useRef(null);
  const prefilledValues = useRef({ name: defaultName });
  const prefilledUrl = useRef(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const applyValues = (values) => {
    prefilledValues.current = { ...prefilledValues.current, ...values };
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
    }
  };

  /** Returns the values that the product has. */
  const prefillForm = (link, product, editedFieldNames = new Set()) => {
    const productValues = {
      name: product.name ?? (defaultName || suggestProductName(link)),
      photoUri: product.imageUrl ?? '',
      price: '',
      ...toPriceValues(product, { locale, lockedCurrency }),
    };
    // A failed retry keeps what an earlier fetch of the link found.
    if (product.name || link.url !== prefilledUrl.current) {
      const context = {
        values: form.getValues(),
        prefilledValues: prefilledValues.current,
        editedFieldNames,
      };
      applyValues(selectPrefillValues(productValues, context));
    }
    prefilledUrl.current = link.url;
    return pickBy(productValues, Boolean);
  };

  const cancelFetch = () => {
    abortController.current?.abort();
    setState(IDLE_STATE);
  };

  /** @param {{ url: string, surroundingText: string }} link */
  const fetchLink = async (link) => {
    cancelFetch();
    form.clearErrors('name');
    form.setValue('sourceUrl', link.url, { shouldDirty: true, shouldValidate: true });
    if (!isOnline) {
      prefillForm(link, UNREADABLE_PRODUCT);
      return;
    }

    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const { editedFieldNames, stopTracking } = trackEditedFields(form);
    setState({ status: 'fetching' });
    // Whatever the cause of a failure, the user's next step is manual entry.
    const product = await api.products.fetchProduct(link.url, { signal }).catch(() => UNREADABLE_PRODUCT);
    stopTracking();
    if (signal.aborted) return;

    const foundValues = prefillForm(link, product, editedFieldNames);
    const hasSkippedValues = Object.entries(foundValues).some(
      ([name, value]) => form.getValues(name) !== value,
    );
    setState({
      status: product.name ? 'found' : 'unreadable',
      skippedValues: product.name && hasSkippedValues ? foundValues : null,
      suggestedPriceValues: toPriceValues(product.priceCandidate, { locale, lockedCurrency }),
    });
  };

  const applySkippedValues = () => {
    applyValues(state.skippedValues);
    setState({ ...state, skippedValues: null });
  };

  return { ...state, isOnline, fetchLink, cancelFetch, applyValues, applySkippedValues };
}
