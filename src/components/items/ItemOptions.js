import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, spacing } from '../../constants/theme';
import Notice from '../Notice';
import RowGroup from '../RowGroup';
import SettingsRow from '../SettingsRow';
import SwitchRow from '../SwitchRow';

function getGroupGiftDescriptionKey({ isGroupGift, price }, lock) {
  if (lock) return `options.locked.${lock}`;
  return isGroupGift && price.trim() === '' ? 'options.openFund' : 'options.groupGift';
}

/** "More options", expanded by default while an option is on. `lock` is the result of `getGroupGiftLock`. */
const ItemOptions = ({ registry, item, lock }) => {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const { setValue } = useFormContext();
  const values = useWatch();
  const [expansionChoice, setExpansionChoice] = useState(null);
  const isExpanded = expansionChoice ?? (values.isMustHave || values.acceptsSecondHand || values.isGroupGift);
  // A change made before the lock began can still be undone.
  const activeLock = values.isGroupGift === item?.isGroupGift ? lock : null;

  const getSwitchProps = (name) => ({
    isOn: values[name],
    onChange(isOn) {
      setExpansionChoice(true);
      setValue(name, isOn, { shouldDirty: true });
    },
  });

  return (
    <RowGroup>
      <SettingsRow
        icon="tune-variant"
        title={t('options.title')}
        description={isExpanded ? undefined : t('options.summary')}
        aria-expanded={isExpanded}
        hasChevron={false}
        accessory={
          <Icon source={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color={colors.secondaryText} />
        }
        onPress={() => setExpansionChoice(!isExpanded)}
      />
      {isExpanded && (
        <SwitchRow
          {...getSwitchProps('isMustHave')}
          icon="heart"
          tone="accent"
          title={t('common:item.mustHave')}
          description={t('options.mustHave')}
        />
      )}
      {isExpanded && (
        <SwitchRow
          {...getSwitchProps('acceptsSecondHand')}
          icon="recycle"
          tone="success"
          title={t('common:item.secondHand')}
          description={t('options.secondHand')}
        />
      )}
      {isExpanded && (
        <View>
          <SwitchRow
            {...getSwitchProps('isGroupGift')}
            icon="account-multiple"
            tone="warning"
            title={t('common:item.groupGift')}
            description={t(getGroupGiftDescriptionKey(values, activeLock))}
            isDisabled={Boolean(activeLock)}
          />
          {values.isGroupGift && !registry.paymentInstructions && (
            <Notice
              message={t('options.paymentHint')}
              action={{
                label: t('options.addPayment'),
                onPress: () =>
                  navigation.navigate('RegistryEditor', {
                    registryId: registry.id,
                    focusedField: 'paymentInstructions',
                  }),
              }}
              style={styles.notice}
            />
          )}
        </View>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs, marginBottom: spacing.md },
});

export default ItemOptions;
