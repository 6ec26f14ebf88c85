import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALES } from '../../api/generated/limits';
import { useAccountActions } from '../../hooks/useAccount';
import ChoiceDialog from '../ChoiceDialog';
import SettingsRow from '../SettingsRow';

const LanguageRow = ({ locale }) => {
  const { t } = useTranslation('account');
  const { updateAccount } = useAccountActions();
  const [isChoosing, setIsChoosing] = useState(false);

  // Each language is named in that language, so that a user can leave one that they cannot read.
  const getLanguageName = (lng) => t('language.name', { lng });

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
        <ChoiceDialog
          title={t('language.title')}
          message={t('language.message')}
          options={LOCALES.map((value) => ({ value, label: getLanguageName(value) }))}
          value={locale}
          onSelect={(value) => updateAccount({ locale: value })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default LanguageRow;
