import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  DetailLayout,
  DiscardGuard,
  FormTextField,
  ListRow,
  Notice,
  RowGroup,
  SegmentedControl,
  Text,
} from '@/components/common';
import { useExitAfterSave } from '@/hooks/useExitAfterSave';
import { usePremium } from '@/hooks/usePremium';
import type { ScreenProps } from '@/navigation/routes';
import { describeError, hasErrorStatus } from '@/services/api/apiError';
import { useCreateLeagueMutation, useUpdateLeagueMutation } from '@/store/leagues/leagueQueries';

import { PRIVATE_LEAGUE_DISCLOSURE } from './leagueText';

const leagueFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give your league a name.')
    .max(LIMITS.nameLength.max, `Keep the name to ${LIMITS.nameLength.max} characters.`),
  privacy: z.enum(['public', 'private']),
});

const PRIVACY_CHOICES = [
  { value: 'public', label: 'Public' },
  { value: 'private', label: 'Private' },
] as const;

const PRIVACY_FACTS = {
  public: [
    {
      icon: 'earth',
      title: 'Anyone can find it and join',
      subtitle: 'Right for a club or an open season.',
    },
    {
      icon: 'eye-outline',
      title: 'Sharing stays as it is',
      subtitle: 'Members see only the rounds that they could already see.',
    },
  ],
  private: [
    {
      icon: 'lock-outline',
      title: 'By invitation',
      subtitle: 'Golfers need your code, and an admin approves each one.',
    },
    { icon: 'eye-outline', title: 'Members see more scores', subtitle: PRIVATE_LEAGUE_DISCLOSURE },
  ],
} as const;

const ERROR_MESSAGES = {
  premium_required: 'Free includes one private league. Make this one public, or get Premium.',
};

export function LeagueFormScreen({ navigation, route }: ScreenProps<'LeagueForm'>): ReactElement {
  const league = route.params?.league;
  const [leagueId] = useState(() => league?.id ?? randomUUID());
  const creation = useCreateLeagueMutation();
  const update = useUpdateLeagueMutation();
  const [saveLeague, { isLoading, error }] = league ? update : creation;
  const { isPremium } = usePremium();
  const isErrorResolved = isPremium && hasErrorStatus(error, 402);
  const { isSaved, scheduleExit } = useExitAfterSave();

  const { control, handleSubmit } = useForm<z.infer<typeof leagueFormSchema>>({
    resolver: zodResolver(leagueFormSchema),
    defaultValues: { name: league?.name ?? '', privacy: league?.isPrivate ? 'private' : 'public' },
  });
  const { isDirty } = useFormState({ control });
  const { field: privacyField } = useController({ control, name: 'privacy' });

  const submitForm = handleSubmit(async ({ name, privacy }) => {
    const result = await saveLeague({
      id: leagueId,
      body: { name, isPrivate: privacy === 'private' },
    });
    if (result.data)
      scheduleExit(league ? navigation.goBack : () => navigation.replace('League', { leagueId }));
  });

  return (
    <DetailLayout
      title={league ? 'Edit league' : 'New league'}
      footer={
        <Button
          label={league ? 'Save' : 'Create league'}
          isLoading={isLoading}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="League name"
        placeholder="Saturday Dawn Patrol"
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus={!league}
      />
      <Text variant="label">Who can join</Text>
      <SegmentedControl
        label="Who can join"
        choices={PRIVACY_CHOICES}
        value={privacyField.value}
        onChange={privacyField.onChange}
      />
      {error && !isErrorResolved ? (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          message={describeError(error, ERROR_MESSAGES)}
        />
      ) : null}
      <RowGroup>
        {PRIVACY_FACTS[privacyField.value].map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </RowGroup>
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </DetailLayout>
  );
}
