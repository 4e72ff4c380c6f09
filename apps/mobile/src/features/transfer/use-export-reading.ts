import { readExport, type ReadOptions } from '@midfoot/shared/csv';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { pace } from '@/platform/pace';
import type { ChosenExport } from './choose-export';

/** Reads the file, and again whenever an option changes. The last reading shows meanwhile. */
export function useExportReading(file: ChosenExport, options: Omit<ReadOptions, 'onProgress'>) {
  const [share, setShare] = useState(0);
  const { data, error, isFetching } = useQuery({
    queryKey: ['export-reading', file.id, options],
    queryFn: ({ signal }) => {
      const pause = pace(setShare);
      return readExport(file, {
        ...options,
        onProgress: (done) => (signal.aborted ? Promise.reject(signal.reason) : pause(done)),
      });
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { reading: data, error, isReading: isFetching, share };
}
