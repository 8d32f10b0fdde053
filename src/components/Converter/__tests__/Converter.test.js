import {fireEvent, screen} from '@testing-library/react-native';
import {createLocalDevice} from 'services/device/local';
import {renderApp} from 'testing/renderApp';

const open = async options => {
  await renderApp(options);
  fireEvent.press(screen.getByRole('button', {name: /Converter/}));
};
const type = text =>
  fireEvent.changeText(screen.getByLabelText(/^Amount in/), text);
const result = () => screen.getByTestId('converted');

test('converts as the user types, and after a swap', async () => {
  await open();
  type('38');
  expect(result()).toHaveTextContent('€1.00');
  type('1 900,0');
  expect(result()).toHaveTextContent('€50.00');
  fireEvent.press(screen.getByLabelText('Swap currencies'));
  expect(result()).toHaveTextContent('฿72,200.00');
});

test('echoes back an ambiguous number as the device reads it', async () => {
  await open({
    device: createLocalDevice({separators: {decimal: ',', group: '.'}}),
  });
  type('3.800');
  expect(screen.getByText('Read as 3800')).toBeOnTheScreen();
  expect(result()).toHaveTextContent('€100,00');
});

test('shows no amount for text that is not a number', async () => {
  await open();
  type('12..5');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /one decimal comma or point/,
  );
  expect(result()).toHaveTextContent('—');
});

test('an amount that rounds to nothing is not shown as zero', async () => {
  await open();
  expect(result()).toHaveTextContent('€0.00');
  type('0.1');
  expect(result()).toHaveTextContent('<€0.01');
});
