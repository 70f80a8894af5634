import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakes/notifications';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressRadio } from '../userActions';

async function addBirthday(name, day, month) {
  await pressButton('Add a reminder or birthday');
  await pressButton(/^Birthday/);
  await fillField('Name', name);
  await fillField('Day', day);
  await pressRadio(month);
  await pressButton('Save birthday');
}

test('acceptance check 9: birthday order', async () => {
  await renderApp({ path: '/life/reminders', now: '2027-06-10T09:41:00' });

  await addBirthday('Noah', '1', 'January');
  await addBirthday('June', '12', 'June');

  const [firstRow, secondRow] = screen.getAllByTestId(/^birthday-/);
  expect(firstRow).toHaveTextContent("June's birthdaySat 12 Jun2 days");
  expect(secondRow).toHaveTextContent("Noah's birthdaySat 1 Jan205 days");
});

test('acceptance check 11: reminders without permission', async () => {
  const notifications = createFakeNotifications({ isUndetermined: true, isDenied: true });
  await renderApp({ path: '/life/reminders', services: { notifications } });

  await pressButton('Add a reminder');
  await fillField('Title', 'Call the dentist');
  await pressButton('Save reminder');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByTestId(/^reminder-/)).toHaveTextContent(/Call the dentist/);
});
