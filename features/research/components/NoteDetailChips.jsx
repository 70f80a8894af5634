import Building from 'lucide-react-native/icons/building-2';
import { View } from 'react-native';

import { Chip } from '../../../components/Chips';
import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useAppStore } from '../../../context/AppContext';
import { t } from '../../../i18n';
import { getIndustryIcon } from '../icons';
import {
  formatIndustry,
  getIndustryTone,
  listIndustryOptions,
  resolveIndustry,
  suggestIndustry,
} from '../industries';
import { CompanyPicker } from './CompanyPicker';

/** A note's company and industry. `onChange` receives the changed fields. */
export function NoteDetailChips({ symbol, industry, onChange }) {
  const showSheet = useShowSheet();
  const { records } = useAppStore();
  const currentIndustry = resolveIndustry(industry);

  function selectSymbol(newSymbol) {
    if (newSymbol === symbol) return;
    onChange({
      symbol: newSymbol,
      industry: newSymbol ? suggestIndustry(records.getState(), newSymbol) : industry,
    });
  }

  function openCompanyPicker() {
    showSheet({
      title: t('research.picker.title'),
      isTall: true,
      renderContent: (closeSheet) => (
        <CompanyPicker
          selectedSymbol={symbol}
          onSelect={(newSymbol) => {
            closeSheet();
            selectSymbol(newSymbol);
          }}
        />
      ),
    });
  }

  function openIndustryPicker() {
    showSheet({
      title: t('research.industry'),
      options: listIndustryOptions(industry).map(({ value, label }) => ({
        label,
        icon: getIndustryIcon(value),
        tone: getIndustryTone(value),
        isSelected: value === currentIndustry,
        onSelect: () => onChange({ industry: value }),
      })),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        role="button"
        icon={Building}
        label={symbol ?? t('research.picker.title')}
        aria-label={symbol ? t('research.editor.company', { symbol }) : undefined}
        isSelected={symbol === null}
        onPress={openCompanyPicker}
      />
      <Chip
        role="button"
        icon={getIndustryIcon(currentIndustry)}
        label={formatIndustry(industry)}
        aria-label={t('research.editor.industry', { industry: formatIndustry(industry) })}
        onPress={openIndustryPicker}
      />
    </View>
  );
}
