import { showToast } from '../components/toast';
import { i18n } from '../i18n';
import { isOutage, isRefusal } from './failure';

/** One plain sentence for any failure. */
export function describeFailure(error: unknown): string {
  const unexpected = i18n.t('status.unexpected');
  // A newer server may refuse with a code that this build has no words for.
  if (isRefusal(error)) return i18n.t(`errors.${error.code}`, unexpected, { ...error.details });
  if (isOutage(error, 'unreachable')) return i18n.t('status.unreachable');
  return isOutage(error) ? i18n.t('errors.server_error') : unexpected;
}

/** A toast, with Retry unless the server would only refuse again. */
export function showFailure(error: unknown, retry: () => void) {
  showToast({
    message: describeFailure(error),
    action: isRefusal(error) ? undefined : { label: i18n.t('common.retry'), onPress: retry },
  });
}
