import { errorText } from '@haler/contract';
import { ApiError } from '../../api/errors';
import { useLanguage } from '../../hooks/common/useFormat';
import { go } from '../../navigation/go';
import { ErrorState } from './QueryView';

/** For a link that names a record which its loaded list does not hold. */
export function Gone() {
  const message = errorText('not_found', useLanguage());
  return <ErrorState error={new ApiError(404, { code: 'not_found', message })} onRetry={go.back} />;
}
