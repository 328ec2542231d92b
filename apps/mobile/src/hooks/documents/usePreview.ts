import { companyRoutes } from '@haler/contract/companies';
import { customerRoutes, type Customer } from '@haler/contract/customers';
import {
  composeDocument,
  documentRoutes,
  TREATMENT_REASON_TEXTS,
  type DocumentDetail,
  type DraftContent,
  type DraftReview,
} from '@haler/contract/documents';
import { allowedTreatments, freezeDocument, type FrozenDocument } from '@haler/core/documents';
import { useState } from 'react';
import { useApiQuery, useDebounced, useLanguage, useToday } from '..';

export interface Preview {
  frozen: FrozenDocument;
  review: Omit<DraftReview, 'canIssue'>;
}

/**
 * How a form's content would be issued. The server's answer wins once it is there; until then, and
 * offline, the same rules run on the device, so that the totals never lag behind an edit.
 */
export function usePreview(id: string, content: DraftContent, saved?: DocumentDetail) {
  const today = useToday();
  const language = useLanguage();
  const company = useApiQuery(companyRoutes.get);
  const [picked, rememberCustomer] = useState<Customer | null>(null);
  const { customerId } = content;
  const stored = useApiQuery(
    customerRoutes.get,
    { params: { customerId: customerId ?? '' } },
    { enabled: !!customerId },
  );
  const customer = stored.data ?? (picked?.id === customerId ? picked : null);

  const isSaved = content === saved?.content;
  const asked = useDebounced(content);
  const answer = useApiQuery(
    documentRoutes.preview,
    { body: asked },
    { enabled: !isSaved, keepPrevious: true, offline: false },
  );
  const ofSaved = saved?.review ? { frozen: saved.frozen, review: saved.review } : undefined;
  const last = isSaved ? ofSaved : (answer.data ?? ofSaved);
  const isCurrent = isSaved || (asked === content && answer.isSuccess && !answer.isPlaceholderData);

  function onDevice(): Preview | undefined {
    if (!company.data) return undefined;
    const known = last?.frozen;
    const { parts, choice } = composeDocument({
      id,
      content,
      today,
      customer,
      company: company.data,
      // A credit note carries its original's terms, so its last preview can stand in for that.
      original: known?.original ? known : null,
      deductions: content.advanceIds.length > 0 ? known?.deductions : [],
    });
    const sameRate =
      known?.currency === parts.currency &&
      known.taxableDate === parts.taxableDate &&
      known.exchangeRate?.date;
    return {
      frozen: freezeDocument({
        ...parts,
        exchangeRate: parts.exchangeRate ?? (sameRate ? known.exchangeRate : null),
      }),
      review: {
        treatmentReason: TREATMENT_REASON_TEXTS[choice.reason][language],
        allowedTreatments: allowedTreatments(parts.seller.vatStatus),
        problems: answer.error ? [] : (last?.review.problems ?? []),
      },
    };
  }

  return {
    data: (isCurrent && last) || onDevice(),
    error: company.error,
    refetch: company.refetch,
    accounts: company.data?.accounts ?? [],
    rememberCustomer,
  };
}
