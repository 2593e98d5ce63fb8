import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSettingsStore } from '../hooks/stores';
import { BookGridScreen } from '../screens/bible/BookGridScreen';
import { ChapterGridScreen } from '../screens/bible/ChapterGridScreen';
import { TranslationPickerScreen } from '../screens/bible/TranslationPickerScreen';
import { VerseListScreen } from '../screens/bible/VerseListScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PictureGridScreen } from '../screens/pictures/PictureGridScreen';
import { PicturePreviewScreen } from '../screens/pictures/PicturePreviewScreen';
import { PresentationListScreen } from '../screens/presentations/PresentationListScreen';
import { SlideGridScreen } from '../screens/presentations/SlideGridScreen';
import { GlobalSearchScreen } from '../screens/search/GlobalSearchScreen';
import { ConnectionHelpScreen } from '../screens/settings/ConnectionHelpScreen';
import { ConnectionSettingsScreen } from '../screens/settings/ConnectionSettingsScreen';
import { FindComputerScreen } from '../screens/settings/FindComputerScreen';
import { LocalNetworkPermissionScreen } from '../screens/settings/LocalNetworkPermissionScreen';
import { ScanCodeScreen } from '../screens/settings/ScanCodeScreen';
import { SongDetailScreen } from '../screens/songs/SongDetailScreen';
import { SongListScreen } from '../screens/songs/SongListScreen';
import type { RouteParams } from '../types/navigation';

const Stack = createNativeStackNavigator<RouteParams>();

export function ScreenStack(): ReactElement {
  const isConfigured = useSettingsStore((store) => store.settings !== null);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      initialRouteName={isConfigured ? 'Home' : 'Settings'}
      screenOptions={{ headerShown: false, animation }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="GlobalSearch" component={GlobalSearchScreen} />
      <Stack.Screen name="Songs" component={SongListScreen} />
      <Stack.Screen name="SongDetail" component={SongDetailScreen} />
      <Stack.Screen name="BibleBooks" component={BookGridScreen} />
      <Stack.Screen name="BibleTranslations" component={TranslationPickerScreen} />
      <Stack.Screen name="BibleChapters" component={ChapterGridScreen} />
      <Stack.Screen name="BibleVerses" component={VerseListScreen} />
      <Stack.Screen name="Pictures" component={PictureGridScreen} />
      <Stack.Screen
        name="PicturePreview"
        component={PicturePreviewScreen}
        // A swipe across the picture selects its neighbour; only the edge swipe goes back.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Presentations" component={PresentationListScreen} />
      <Stack.Screen name="Slides" component={SlideGridScreen} />
      <Stack.Screen name="Settings" component={ConnectionSettingsScreen} />
      <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
      <Stack.Screen name="FindComputer" component={FindComputerScreen} />
      <Stack.Screen name="ConnectionHelp" component={ConnectionHelpScreen} />
      <Stack.Screen name="LocalNetworkPermission" component={LocalNetworkPermissionScreen} />
    </Stack.Navigator>
  );
}
