import { useState } from 'react';

/** Edits stay in a draft, which does not render the results, until the sheet closes by any control. */
export function useFilterDraft<Filters>(
  appliedFilters: Filters,
  onApply: (filters: Filters) => void,
  onClose: () => void,
) {
  const [draft, setDraft] = useState<Filters | null>(null);

  function applyDraft() {
    if (draft) onApply(draft);
    setDraft(null);
    onClose();
  }

  return { filters: draft ?? appliedFilters, setDraft, applyDraft };
}
