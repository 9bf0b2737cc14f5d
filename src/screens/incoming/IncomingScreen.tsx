import { AUTO_DETECT, MAX_TEXT_LENGTH } from '@tolka/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/Header';
import { ShareNetworkIcon } from '@/components/icons';
import { NoticeView } from '@/components/Notice';
import {
  useLanguageSelection,
  useWrittenLanguages,
} from '@/hooks/useLanguageSelection';
import { useTextTranslation } from '@/hooks/useTextTranslation';
import { goBack, openTab } from '@/navigation/actions';
import { decodeIncomingPayload } from '@/text/incomingPayload';
import { changeTarget } from '@/text/languagePair';
import { truncateText } from '@/text/truncateText';
import { EditableTranslation } from '../shared/EditableTranslation';
import { LanguageToolbar } from '../shared/LanguageToolbar';
import { ScrollContent } from '../shared/layout';
import { Screen } from '../shared/Screen';
import { TruncationBanner } from '../shared/TruncationBanner';

function IncomingTranslation({
  sharedText,
}: {
  sharedText: string;
}): ReactElement {
  const remembered = useWrittenLanguages();
  // Another app's text can be in any language, whatever the last source was.
  const [source, setSource] = useState<string>(AUTO_DETECT);
  const selection = useLanguageSelection(
    { source, target: remembered.pair.target },
    pair => {
      setSource(pair.source);
      remembered.setPair(changeTarget(remembered.pair, pair.target));
    },
  );
  const [text, setText] = useState(truncateText(sharedText, MAX_TEXT_LENGTH));
  const textTranslation = useTextTranslation({
    text,
    pair: selection.pair,
    mode: 'incoming',
    shouldSave: true,
  });
  const { translation, detectedLang } = textTranslation;

  return (
    <>
      <LanguageToolbar
        selection={selection}
        detectedLang={detectedLang}
        onSwap={() => setText(translation?.resultText ?? text)}
      />
      <ScrollContent>
        <TruncationBanner originalText={sharedText} />
        <EditableTranslation
          text={text}
          textTranslation={textTranslation}
          selection={selection}
          onEdit={setText}
        />
      </ScrollContent>
    </>
  );
}

/** Opened by `tolka://incoming?payload=…` from the share and selection menus. */
export function IncomingScreen(): ReactElement {
  const { t } = useTranslation();
  const { payload, sentAt } = useLocalSearchParams();
  const sharedText = decodeIncomingPayload(payload);
  return (
    <Screen>
      <StackHeader
        title={t('modes.incoming')}
        leaveAction="close"
        onLeave={goBack}
      />
      {sharedText ? (
        <IncomingTranslation
          key={`${sentAt}${payload}`}
          sharedText={sharedText}
        />
      ) : (
        <NoticeView
          icon={ShareNetworkIcon}
          title={t('incoming.invalidTitle')}
          message={t('incoming.invalidMessage')}
          actions={[
            { label: t('actions.typeInstead'), onPress: () => openTab('/') },
          ]}
        />
      )}
    </Screen>
  );
}
