import type { ReactElement } from 'react';

import { CourseCardEditorScreen } from '@/screens/courses/CourseCardEditorScreen';
import { CourseDetailScreen } from '@/screens/courses/CourseDetailScreen';
import { CourseFormScreen } from '@/screens/courses/CourseFormScreen';
import { CourseSearchScreen } from '@/screens/courses/CourseSearchScreen';
import { RoundSetupScreen } from '@/screens/setup/RoundSetupScreen';
import { ArchiveScreen } from '@/screens/round/ArchiveScreen';
import { HolePlayScreen } from '@/screens/round/HolePlayScreen';
import { RoundSummaryScreen } from '@/screens/round/RoundSummaryScreen';
import { ScorecardScreen } from '@/screens/round/ScorecardScreen';

import { Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function AccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CourseSearch" component={CourseSearchScreen} />
      <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
      <Stack.Screen name="CourseForm" component={CourseFormScreen} />
      <Stack.Screen name="CourseCardEditor" component={CourseCardEditorScreen} />
      <Stack.Screen name="RoundSetup" component={RoundSetupScreen} />
      <Stack.Screen name="HolePlay" component={HolePlayScreen} />
      <Stack.Screen name="Scorecard" component={ScorecardScreen} />
      <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
    </Stack.Navigator>
  );
}
