import { documentRoutes } from '@haler/contract/documents';
import { todoRoutes } from '@haler/contract/todos';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { askToNotify, noticeSupport, scheduleNotices } from '../../services/device/notices';
import { useAppState } from '../../store';
import { preferencesChanged } from '../../store/slices/preferences';
import { toast } from '../../utils/feedback';
import { planNotices } from '../../utils/notice-plan';
import { useApiQuery } from '../common/useApiQuery';
import { useLanguage, useToday } from '../common/useFormat';

const useWanted = () => useAppState(state => state.preferences.notices);

export function useNoticeSwitch() {
  const { t } = useTranslation('overview');
  const dispatch = useDispatch();
  async function set(notices: boolean) {
    if (notices && !(await askToNotify())) toast.error(t('notices.denied'));
    else dispatch(preferencesChanged({ notices }));
  }
  return { ...noticeSupport, on: useWanted(), set };
}

/** Keeps the device's notices in step with the active company's deadlines and unpaid invoices. */
export function useScheduledNotices() {
  const enabled = useWanted();
  const companyId = useAppState(state => state.session.companyId);
  const today = useToday();
  const language = useLanguage();
  const todos = useApiQuery(todoRoutes.list, {}, { enabled }).data?.items;
  const unpaid = useApiQuery(
    documentRoutes.list,
    { query: { state: 'unpaid', limit: 100 } },
    { enabled },
  ).data?.items;
  useEffect(() => {
    if (!enabled || !companyId) void scheduleNotices([]);
    else if (todos && unpaid)
      void scheduleNotices(planNotices({ companyId, today, todos, unpaid }));
  }, [enabled, companyId, today, todos, unpaid, language]);
}
