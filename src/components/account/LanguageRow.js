import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';
import { LOCALES } from '../../api/generated/limits';
import { colors } from '../../constants/theme';
import { useAccountActions } from '../../hooks/useAccount';
import AppButton from '../AppButton';
import AppDialog from '../AppDialog';
import SettingsRow from '../SettingsRow';

const LanguageOption = ({ name, isSelected, onPress }) => (
  <SettingsRow
    role="radio"
    aria-checked={isSelected}
    title={name}
    hasChevron={false}
    accessory={
      <Icon
        source={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? colors.primary : colors.outline}
      />
    }
    onPress={onPress}
  />
);

const LanguageRow = ({ locale }) => {
  const { t } = useTranslation('account');
  const { updateAccount } = useAccountActions();
  const [isChoosing, setIsChoosing] = useState(false);

  // Each language is named in that language, so that a user can leave one that they cannot read.
  const getLanguageName = (lng) => t('language.name', { lng });
  const handleClose = () => setIsChoosing(false);
  const handleSelect = (selectedLocale) => {
    updateAccount({ locale: selectedLocale });
    handleClose();
  };

  return (
    <>
      <SettingsRow
        icon="translate"
        tone="success"
        title={t('language.title')}
        value={getLanguageName(locale)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <AppDialog title={t('language.title')} message={t('language.message')} onDismiss={handleClose}>
          <View role="radiogroup" aria-label={t('language.title')}>
            {LOCALES.map((option) => (
              <LanguageOption
                key={option}
                name={getLanguageName(option)}
                isSelected={option === locale}
                onPress={() => handleSelect(option)}
              />
            ))}
          </View>
          <AppButton variant="text" label={t('common:cancel')} onPress={handleClose} />
        </AppDialog>
      )}
    </>
  );
};

export default LanguageRow;
