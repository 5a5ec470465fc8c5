import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/lib/query-client';
import { outbox } from '@/outbox/outbox';
import { AssessmentEditorScreen } from '@/screens/assessment-editor/assessment-editor-screen';
import { RatingControl } from '@/screens/assessment-editor/rating-control';

import { mockNetworkError } from '../support/api-server';
import { renderWithProviders } from '../support/render';

jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ assessmentId: 'report' }),
  useIsFocused: () => true,
  useNavigation: jest.fn(),
  useRoute: () => ({ name: 'assessment' }),
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
// Without a layout, the list would render no row. This one renders all 300.
jest.mock('@shopify/flash-list', () => {
  const { Fragment } = jest.requireActual('react');
  return {
    FlashList: ({ data, renderItem }) => data.map((item) => <Fragment key={item.key}>{renderItem({ item })}</Fragment>),
  };
});
jest.mock('@/components/icon-button', () => ({ IconButton: () => null }));
jest.mock('@/screens/assessment-editor/rating-control', () => {
  const { Text } = jest.requireActual('react-native');
  return {
    RatingControl: jest.fn(({ label, onChange }) => <Text onPress={() => onChange('achieved')}>Rate {label}</Text>),
  };
});

const skills = Array.from({ length: 300 }, (_skill, index) => ({
  id: `skill-${index}`,
  text: `skill ${index}`,
  rating: null,
  note: null,
}));

const rateSkill = (index) =>
  act(async () => {
    fireEvent.press(screen.getByText(`Rate skill ${index}`));
    await outbox.flush();
  });

afterEach(() => outbox.close());

it('renders one row of 300 for a rating, also while an earlier rating is pending', async () => {
  mockNetworkError('post', '/assessments/report/ratings');
  await outbox.open('teacher');
  queryClient.setQueryDefaults(['assessment'], { staleTime: Infinity });
  queryClient.setQueryData(['assessment', 'report'], {
    id: 'report',
    childName: 'Carli Botha',
    status: 'draft',
    allowedActions: ['edit'],
    areas: [{ name: 'Numbers', skills }],
    previousRatings: [],
    redFlags: [],
    observations: [],
  });
  renderWithProviders(
    <QueryClientProvider client={queryClient}>
      <AssessmentEditorScreen />
    </QueryClientProvider>,
  );
  await rateSkill(1);
  RatingControl.mockClear();

  await rateSkill(2);

  expect(RatingControl.mock.calls.map(([props]) => props)).toMatchObject([{ label: 'skill 2', rating: 'achieved' }]);
});
