import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenFrame } from '../../components/ScreenFrame';
import { BackButton, HeaderBar, ScheduleButton } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useRefetchOnVisit } from '../../hooks/useLibraryList';
import { useSongSearch } from '../../hooks/useSongSearch';
import { commonStyles } from '../../theme/layout';
import { HistoryList } from './HistoryList';
import { SearchResults } from './SearchResults';

export function GlobalSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Here rather than in the results, so that the indexes are ready before the first keystroke.
  const songSearch = useSongSearch(query, null);
  useRefetchOnVisit('songs');

  const header = (
    <HeaderBar>
      <BackButton />
      <View style={commonStyles.fill}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search.title')}
          autoFocus
        />
      </View>
      <ScheduleButton />
    </HeaderBar>
  );
  return (
    <ScreenFrame header={header}>
      {/[\p{L}\p{N}]/u.test(query) ? (
        <SearchResults query={query} songSearch={songSearch} />
      ) : (
        <HistoryList />
      )}
    </ScreenFrame>
  );
}
