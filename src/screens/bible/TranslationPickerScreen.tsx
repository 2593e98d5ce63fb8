import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KindIcon } from '../../components/KindIcon';
import { ListRow } from '../../components/ListRow';
import { ProgressPanel } from '../../components/ProgressPanel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslationStore } from '../../hooks/stores';
import { useSelectedTranslation } from '../../hooks/useBible';
import { useIsOnline } from '../../hooks/useConnection';
import { useLibraryList } from '../../hooks/useLibraryList';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { commonStyles, spacing } from '../../theme/layout';
import type { BibleTranslation } from '../../types/bible';

export function TranslationPickerScreen({
  navigation,
}: ScreenProps<'BibleTranslations'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const translations = useLibraryList('translations').data ?? [];
  const selectedId = useSelectedTranslation()?.id;
  const { download, selectTranslation, cancelDownload } = useTranslationStore((store) => store);

  // Otherwise the translation would change later, under a reference that is being typed.
  useEffect(() => cancelDownload, [cancelDownload]);

  async function chooseTranslation(translation: BibleTranslation): Promise<void> {
    const isSelected = await selectTranslation(translation);
    if (isSelected && navigation.isFocused()) navigation.goBack();
  }

  function renderRow(translation: BibleTranslation): ReactElement {
    const { id, name, abbreviation, books } = translation;
    const uncheckedIcon = books ? 'radiobox-blank' : 'tray-arrow-down';
    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={id === selectedId}
        leading={<KindIcon kind="bible" />}
        title={name}
        detail={
          books
            ? `${abbreviation} · ${t('bible.bookCount', { count: books.length })}`
            : t('bible.downloadHint')
        }
        trailingIcon={id === selectedId ? 'check-circle' : uncheckedIcon}
        onPress={books || isOnline ? () => void chooseTranslation(translation) : undefined}
      />
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('bible.translation')} />}>
      <ScrollView role="radiogroup" contentContainerStyle={commonStyles.listContent}>
        {translations.map(renderRow)}
      </ScrollView>
      {download && (
        <View style={styles.progress}>
          <ProgressPanel
            title={translations.find(({ id }) => id === download.translationId)?.name ?? ''}
            detail={t('bible.downloading')}
            fraction={download.fraction}
            onCancel={cancelDownload}
          />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ progress: { padding: spacing.lg } });
