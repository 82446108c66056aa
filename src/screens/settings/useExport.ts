import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { parseApiError } from '@/services/api/apiError';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';

interface ExportState {
  isExporting: boolean;
  error: unknown;
  startExport(shareFile: AppThunk<Promise<void>>): Promise<void>;
}

export function useExport(): ExportState {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function startExport(shareFile: AppThunk<Promise<void>>): Promise<void> {
    setIsExporting(true);
    setError(undefined);
    await dispatch(shareFile).catch((failure: unknown) => {
      if (!parseApiError(failure)) crashReporter.reportError(failure);
      setError(failure);
    });
    setIsExporting(false);
  }

  return { isExporting, error, startExport };
}
