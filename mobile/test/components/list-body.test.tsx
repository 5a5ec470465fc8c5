import { screen } from '@testing-library/react-native';

import { ListBody } from '@/components/screen/list-body';
import { Text } from '@/components/text';

import { renderWithProviders } from '../support/render';

function NameList({ names }) {
  return <ListBody sections={[{ items: names }]} getKey={(name) => name} renderItem={(name) => <Text>{name}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores the late layout event of a removed row', async () => {
  renderWithProviders(<NameList names={['Ben', 'Carli']} />);
  const onLayout = findLayoutHandler(await screen.findByText('Carli'));

  screen.rerender(<NameList names={['Ben']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 60 } } })).not.toThrow();
});
