import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Button, DiscardGuard, ErrorNotice, FormTextField } from '@/components/common';
import { HeadlineLayout } from '@/components/social/HeadlineLayout';
import { useExitAfterSave } from '@/hooks/useExitAfterSave';
import { usePremium } from '@/hooks/usePremium';
import type { ScreenProps } from '@/navigation/routes';
import { hasErrorStatus } from '@/services/api/apiError';
import { useCreateLeagueMutation, useUpdateLeagueMutation } from '@/store/leagues/leagueQueries';

import { LEAGUE_ERROR_MESSAGES } from '../leagueText';
import { SharingNotice } from '../SharingNotice';
import { PrivacyPicker } from './PrivacyPicker';

const leagueFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give your league a name.')
    .max(LIMITS.nameLength.max, `Keep the name to ${LIMITS.nameLength.max} characters.`),
  isPrivate: z.boolean(),
});

export function LeagueFormScreen({ navigation, route }: ScreenProps<'LeagueForm'>): ReactElement {
  const league = route.params?.league;
  const [leagueId] = useState(() => league?.id ?? randomUUID());
  const creation = useCreateLeagueMutation();
  const update = useUpdateLeagueMutation();
  const [saveLeague, { isLoading, error }] = league ? update : creation;
  const { isPremium } = usePremium();
  const { isSaved, scheduleExit } = useExitAfterSave();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(leagueFormSchema),
    defaultValues: { name: league?.name ?? '', isPrivate: league?.isPrivate ?? false },
  });
  const { isDirty } = useFormState({ control });
  const { value: isPrivate, onChange: setIsPrivate } = useController({
    control,
    name: 'isPrivate',
  }).field;
  const isErrorResolved = hasErrorStatus(error, 402) && (isPremium || !isPrivate);

  const submitForm = handleSubmit(async (body) => {
    const result = await saveLeague({ id: leagueId, body });
    if (result.error) return;
    scheduleExit(league ? navigation.goBack : () => navigation.replace('League', { leagueId }));
  });

  return (
    <HeadlineLayout
      title={league ? 'Edit league' : 'New league'}
      subtitle={league ? 'Members and scores stay.' : 'Bragging rights start here.'}
      footer={
        <>
          {!isErrorResolved && <ErrorNotice error={error} messagesByCode={LEAGUE_ERROR_MESSAGES} />}
          <Button
            label={league ? 'Save' : 'Create league'}
            isLoading={isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="League name"
        placeholder="Your club or your regular group"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PrivacyPicker isPrivate={isPrivate} onChange={setIsPrivate} />
      <SharingNotice isPrivate={isPrivate} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </HeadlineLayout>
  );
}
