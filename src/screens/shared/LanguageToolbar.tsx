import { AUTO_DETECT } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { GlobeIcon } from '@/components/icons';
import { LanguageBar } from '@/components/LanguageBar';
import type { LanguageSelection } from '@/hooks/useLanguageSelection';
import { useServedLanguages } from '@/hooks/useServedLanguages';
import { useLanguageName } from '@/i18n/useLanguageName';
import { swapLanguages } from '@/text/languagePair';
import { Toolbar } from './layout';
import { OfflineBanner } from './OfflineBanner';

interface LanguageToolbarProps {
  selection: LanguageSelection;
  detectedLang?: string | null;
  isDisabled?: boolean;
  /** False while the source text could not follow a swap, as a photo's cannot. */
  canSwap?: boolean;
  onSwap?(): void;
}

/** The language bar, below whatever stops it from working. */
export function LanguageToolbar({
  selection: { pair, setPair, chooseSource, chooseTarget },
  detectedLang = null,
  isDisabled,
  canSwap = true,
  onSwap,
}: LanguageToolbarProps): ReactElement {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const servedLanguages = useServedLanguages();
  const swappedPair = canSwap ? swapLanguages(pair, detectedLang) : null;
  const missingCode = [pair.target, pair.source].find(
    code =>
      code !== AUTO_DETECT &&
      !servedLanguages.some(language => language.code === code),
  );

  return (
    <Toolbar>
      <OfflineBanner />
      {missingCode && (
        <Banner
          icon={GlobeIcon}
          message={t('languages.noLongerAvailable', {
            language: getLanguageName(missingCode),
          })}
          action={{
            label: t('languages.change'),
            onPress: missingCode === pair.target ? chooseTarget : chooseSource,
          }}
        />
      )}
      <LanguageBar
        sourceName={getLanguageName(pair.source)}
        targetName={getLanguageName(pair.target)}
        isDisabled={isDisabled}
        onPressSource={chooseSource}
        onPressTarget={chooseTarget}
        onSwap={
          swappedPair &&
          (() => {
            setPair(swappedPair);
            onSwap?.();
          })
        }
      />
    </Toolbar>
  );
}
