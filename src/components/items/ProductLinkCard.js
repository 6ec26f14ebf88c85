import * as Clipboard from 'expo-clipboard';
import { useMemo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_LENGTHS } from '../../api/generated/limits';
import { sizes, spacing } from '../../constants/theme';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { getLinkKey, getPastedText, parseLink } from '../../utils/productLinks';
import AppButton from '../AppButton';
import AppIconButton from '../AppIconButton';
import Card from '../Card';
import FieldFrame from '../FieldFrame';
import InputBox from '../InputBox';
import Notice from '../Notice';
import FetchStatus from './FetchStatus';

const MIN_INPUT_WIDTH = 140;

function useDuplicateItem(items, linkText) {
  const itemsByLinkKey = useMemo(
    () => new Map(items.filter((item) => item.sourceUrl).map((item) => [getLinkKey(item.sourceUrl), item])),
    [items],
  );
  const link = parseLink(linkText);
  return link && itemsByLinkKey.get(getLinkKey(link.url));
}

/** `otherItems` are checked for the same link. `productFetch` is the result of `useProductFetch`. */
const ProductLinkCard = ({ otherItems, productFetch }) => {
  const { t } = useTranslation('items');
  const { getValues, setError } = useFormContext();
  const flexBasis = useScaledWidth(MIN_INPUT_WIDTH);

  const validateLink = (text) => {
    if (text.trim() === '') return true;
    const link = parseLink(text);
    if (!link) return t('link.invalid');
    return link.url.length <= MAX_LENGTHS.Url || t('link.tooLong');
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name: 'sourceUrl', rules: { validate: validateLink } });
  const duplicateItem = useDuplicateItem(otherItems, value);

  const fetchText = (text, errorMessage) => {
    const link = parseLink(text);
    if (!link) return setError('sourceUrl', { message: errorMessage });
    Keyboard.dismiss();
    productFetch.fetchLink(link);
  };
  const handleFetch = () => fetchText(value, t('link.invalid'));
  const handlePaste = async () =>
    fetchText(await Clipboard.getStringAsync().catch(() => ''), t('link.emptyClipboard'));

  const handleChangeText = (text) => {
    const pastedText = getPastedText(getValues('sourceUrl'), text);
    productFetch.cancelFetch();
    onChange(text);
    if (pastedText && parseLink(pastedText)) fetchText(pastedText);
  };

  return (
    <Card style={styles.card}>
      <FieldFrame label={t('link.label')} error={error?.message}>
        <View style={styles.row}>
          <InputBox
            ref={ref}
            label={t('link.label')}
            placeholder={t('link.placeholder')}
            value={value}
            hasError={Boolean(error)}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={handleChangeText}
            onBlur={onBlur}
            onSubmitEditing={() => value && handleFetch()}
            accessory={
              <AppIconButton
                icon="content-paste"
                color="primary"
                label={t('link.paste')}
                onPress={handlePaste}
              />
            }
            style={[styles.input, { flexBasis }]}
          />
          <AppButton
            variant="tonal"
            isCompact
            label={t('link.fetch')}
            isLoading={productFetch.status === 'fetching'}
            isDisabled={!productFetch.isOnline}
            onPress={handleFetch}
            style={styles.button}
          />
        </View>
      </FieldFrame>
      {!error && <FetchStatus hasLink={value !== ''} productFetch={productFetch} />}
      {duplicateItem && (
        <Notice
          tone="warning"
          icon="content-copy"
          message={t('link.duplicate', { name: duplicateItem.name })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: { flexGrow: 1, flexShrink: 1 },
  button: { minWidth: 80, minHeight: sizes.control },
});

export default ProductLinkCard;
