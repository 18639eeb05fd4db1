import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {memo} from 'react';
import appInfo from '../../app.json';
import {CategoryCardScreen} from '../features/categoryCard/CategoryCardScreen';
import {DefinitionsScreen} from '../features/definitions/DefinitionsScreen';
import {HomeScreen} from '../features/home/HomeScreen';
import {AboutScreen} from '../features/legal/AboutScreen';
import {DisclaimerScreen} from '../features/legal/DisclaimerScreen';
import {LegalDocumentScreen} from '../features/legal/LegalDocumentScreen';
import {LicensesScreen} from '../features/legal/LicensesScreen';
import {SourcesScreen} from '../features/legal/SourcesScreen';
import {DISCLAIMER_VERSION} from '../features/legal/strings';
import {WelcomeScreen} from '../features/legal/WelcomeScreen';
import {PaywallScreen} from '../features/paywall/PaywallScreen';
import {SelfAssessmentScreen} from '../features/selfAssessment/packList/SelfAssessmentScreen';
import {QuizScreen} from '../features/selfAssessment/quiz/QuizScreen';
import {ReviewQuizScreen} from '../features/selfAssessment/quiz/ReviewQuizScreen';
import {ResultsScreen} from '../features/selfAssessment/results/ResultsScreen';
import {ReviewMissedScreen} from '../features/selfAssessment/results/ReviewMissedScreen';
import {ContentVersionsScreen} from '../features/settings/ContentVersionsScreen';
import {SettingsScreen} from '../features/settings/SettingsScreen';
import {WorksheetsScreen} from '../features/worksheets/WorksheetsScreen';
import {useSettings} from '../storage/SettingsProvider';
import {createNavigationTheme} from '../theme/libraryThemes';
import {useTheme} from '../theme/ThemeProvider';
import {AccessGate} from './AccessGate';
import {ROUTES} from './routes';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, title: appInfo.displayName, cardStyle: {flex: 1}};

function renderGatedLayout({navigation, children}) {
  return <AccessGate navigation={navigation}>{children}</AccessGate>;
}

const AppStack = memo(function RouteStack({hasAcceptedDisclaimer}) {
  const {palette} = useTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(palette)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasAcceptedDisclaimer ? (
          <Stack.Screen name={ROUTES.home} component={HomeScreen} />
        ) : (
          <Stack.Screen name={ROUTES.welcome} component={WelcomeScreen} />
        )}
        <Stack.Group screenLayout={renderGatedLayout}>
          <Stack.Screen name={ROUTES.categoryCard} component={CategoryCardScreen} />
          <Stack.Screen name={ROUTES.definitions} component={DefinitionsScreen} />
          <Stack.Screen name={ROUTES.quiz} component={QuizScreen} />
          <Stack.Screen name={ROUTES.reviewMissed} component={ReviewMissedScreen} />
          <Stack.Screen name={ROUTES.reviewQuiz} component={ReviewQuizScreen} />
        </Stack.Group>
        <Stack.Screen name={ROUTES.worksheets} component={WorksheetsScreen} />
        <Stack.Screen name={ROUTES.selfAssessment} component={SelfAssessmentScreen} />
        <Stack.Screen name={ROUTES.results} component={ResultsScreen} />
        <Stack.Screen name={ROUTES.paywall} component={PaywallScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        <Stack.Screen name={ROUTES.contentVersions} component={ContentVersionsScreen} />
        <Stack.Screen name={ROUTES.sources} component={SourcesScreen} />
        <Stack.Screen name={ROUTES.disclaimer} component={DisclaimerScreen} />
        <Stack.Screen name={ROUTES.legalDocument} component={LegalDocumentScreen} />
        <Stack.Screen name={ROUTES.about} component={AboutScreen} />
        <Stack.Screen name={ROUTES.licenses} component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});

export function AppNavigator() {
  return <AppStack hasAcceptedDisclaimer={useSettings().disclaimerAcceptedVersion === DISCLAIMER_VERSION} />;
}
