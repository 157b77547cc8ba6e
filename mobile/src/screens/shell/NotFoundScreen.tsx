import { Stack, useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useStage } from '../../hooks/account';
import { landingRoute } from './routeAccess';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = useStage();
  return (
    <Page>
      <Stack.Screen options={{ title: t('common.appName') }} />
      <EmptyState
        icon="tennisball-outline"
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={{
          label: t('shell.notFound.action'),
          onPress: () => navigation.dispatch(StackActions.popTo(landingRoute(stage))),
        }}
      />
    </Page>
  );
}
