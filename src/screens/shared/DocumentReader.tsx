import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DownloadSimpleIcon, EyeIcon } from '@/components/icons';
import { ListGroup } from '@/components/ListCell';
import { MenuRow, SwitchRow } from '@/components/MenuRow';
import {
  NumberWarning,
  ResultActionRow,
  ResultHeader,
} from '@/components/ResultCard';
import { UserText } from '@/components/UserText';
import { useFileActions } from '@/hooks/useFileActions';
import { useResultActions } from '@/hooks/useResultActions';
import type { HistoryLink } from '@/hooks/useSavedTranslation';
import { getSourceLanguage, type Translation } from '@/storage/historyEntry';
import { defineStyles, radii, spacing, ThemeScope } from '@/theme';
import { LIST_CONTENT_STYLE } from './layout';

interface Paragraph {
  sourceText: string;
  resultText: string;
}

/** A translation has the same lines as its source, and each is a paragraph. */
function pairParagraphs({ sourceText, resultText }: Translation): Paragraph[] {
  const sourceLines = sourceText.split('\n');
  return resultText
    .split('\n')
    .map((line, index) => ({
      sourceText: sourceLines[index] ?? '',
      resultText: line,
    }))
    .filter(paragraph => paragraph.resultText.trim());
}

interface DocumentReaderProps {
  translation: Translation;
  historyLink: HistoryLink;
}

/** A translated document, with its actions above its paragraphs. */
export function DocumentReader({
  translation,
  historyLink,
}: DocumentReaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { saveFile, shareFile } = useFileActions();
  const actions = useResultActions(translation, historyLink);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const paragraphs = useMemo(() => pairParagraphs(translation), [translation]);

  const { fileName, targetLang, resultText } = translation;
  const baseName = (fileName ?? '').replace(/\.\w+$/, '').replaceAll('/', '-');
  const textFile = {
    name: `${baseName}-${targetLang}.txt`,
    mime: 'text/plain',
    text: resultText,
  };

  const header = (
    <View style={styles.header}>
      <ListGroup>
        <MenuRow
          icon={DownloadSimpleIcon}
          label={t('document.saveAsText')}
          onPress={() => saveFile(textFile)}
        />
        <SwitchRow
          icon={EyeIcon}
          label={t('document.showOriginal')}
          isOn={isOriginalShown}
          onChange={setIsOriginalShown}
        />
      </ListGroup>
      <ThemeScope scheme="result">
        <View style={[styles.page, styles.pageTop]}>
          <ResultHeader content={translation} />
          <AppText variant="title" style={styles.fileName}>
            {fileName}
          </AppText>
          <ResultActionRow
            actions={{ ...actions, share: () => shareFile(textFile) }}
          />
        </View>
      </ThemeScope>
    </View>
  );

  return (
    <FlashList
      data={paragraphs}
      extraData={isOriginalShown}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={[styles.page, styles.pageBottom]} />}
      renderItem={({ item: paragraph }) => (
        <ThemeScope scheme="result">
          <View style={[styles.page, styles.paragraph]}>
            {isOriginalShown && (
              <UserText
                text={paragraph.sourceText}
                language={getSourceLanguage(translation)}
                size="small"
                color="textSecondary"
              />
            )}
            <UserText
              text={paragraph.resultText}
              language={targetLang}
              size="medium"
            />
            <NumberWarning {...paragraph} />
          </View>
        </ThemeScope>
      )}
    />
  );
}

const useStyles = defineStyles(colors => ({
  header: { gap: spacing.md },
  page: {
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.resultBackground,
  },
  pageTop: {
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  pageBottom: {
    height: radii.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  fileName: { marginTop: -spacing.sm, marginBottom: spacing.md },
  paragraph: { gap: spacing.xs, paddingTop: spacing.lg },
}));
