import type { Round, RoundLayout } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Notice, Sheet } from '@/components/common';
import { TeePicker } from '@/components/courses/TeePicker';
import { useRoundLayout } from '@/components/courses/useRoundLayout';
import { useAppDispatch } from '@/store/hooks';
import { setRoundTee } from '@/store/rounds/roundActions';

interface RoundTeeSheetProps {
  round: Round;
  onClose: () => void;
}

function RoundTeeForm({
  round,
  layout,
  onClose,
}: RoundTeeSheetProps & { layout: RoundLayout }): ReactElement {
  const dispatch = useAppDispatch();
  const [tee, setTee] = useState(layout.tee);

  async function saveRoundTee(): Promise<void> {
    if (await dispatch(setRoundTee(round.id, { ...layout, tee }))) onClose();
  }

  return (
    <>
      <TeePicker course={layout.course} value={tee} onChange={setTee} />
      <Button
        label="Use these tees"
        isDisabled={tee.id === round.setup.teeId}
        onPress={saveRoundTee}
      />
    </>
  );
}

/** Corrects the tee of an open or a finished round. */
export function RoundTeeSheet({ round, onClose }: RoundTeeSheetProps): ReactElement | null {
  const layout = useRoundLayout(round.setup);
  if (layout === undefined) return null;

  return (
    <Sheet title="Change tees" subtitle="Your scores stay as they are." onClose={onClose}>
      {layout ? (
        <RoundTeeForm round={round} layout={layout} onClose={onClose} />
      ) : (
        <Notice
          icon="map-search-outline"
          tone="neutral"
          message="This course isn't listed, so it has no other tees."
        />
      )}
    </Sheet>
  );
}
