import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ReferenceMatch, ReferenceSearch } from '../../hooks/useReferenceSearch';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { GroupHeading } from '../GroupHeading';
import { KindIcon } from '../KindIcon';
import { ListRow } from '../ListRow';
import { MessageBanner } from '../MessageBanner';
import { ReferenceCard } from './ReferenceCard';

export function ReferenceResults({ matches, chapterErrorMessage }: ReferenceSearch): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  useAnnouncement(chapterErrorMessage);
  const [bestMatch] = matches;
  // When the book that was meant lacks the chapter, another book must not get the Project button.
  const cardMatch = chapterErrorMessage === null && bestMatch?.range ? bestMatch : undefined;
  const rowMatches = matches.filter((match) => match !== cardMatch);

  function openMatch({ translationId, book, chapter, range }: ReferenceMatch): void {
    Keyboard.dismiss();
    const bookRef = { translationId, book: book.id };
    if (chapter === null) navigation.navigate('BibleChapters', bookRef);
    else navigation.navigate('BibleVerses', { ...bookRef, chapter, verse: range?.fromVerse });
  }

  return (
    <View>
      {chapterErrorMessage !== null && (
        <MessageBanner tone="warning" icon="alert-outline" title={chapterErrorMessage} />
      )}
      {cardMatch?.range && (
        <ReferenceCard
          bookName={cardMatch.book.name}
          range={cardMatch.range}
          onOpen={() => openMatch(cardMatch)}
        />
      )}
      {(cardMatch ?? chapterErrorMessage) && rowMatches.length > 0 && (
        <GroupHeading title={t('bible.otherMatches')} />
      )}
      {rowMatches.map((match) => (
        <ListRow
          key={`${match.book.id}:${match.title}`}
          leading={<KindIcon kind="bible" />}
          title={match.title}
          detail={
            match.chapter === null
              ? t('bible.chapterCount', { count: match.book.chapterCount })
              : undefined
          }
          onPress={() => openMatch(match)}
        />
      ))}
    </View>
  );
}
