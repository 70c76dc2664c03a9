import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { createTestAccount } from '../../../../../../test/support/test-account';
import { AdaptersProvider } from '../../../../../core/adapters.context';
import { vehicles } from '../../../../../core/database/schema';
import { VehicleServicesProvider } from '../../../vehicles.context';
import { createVehicleServices } from '../../../vehicles.services';
import { VehicleEditScreen } from '../vehicle-edit.screen';

const Stack = createNativeStackNavigator();

function HomeScreen() {
  return <Text>Home screen</Text>;
}

async function pressSave({ adapters }) {
  fireEvent.press(screen.getByText('Save vehicle'));
  await act(() => adapters.clock.advanceTime(0));
}

async function submitFormWithFullDisk() {
  const account = await createTestAccount();
  jest
    .spyOn(account.sqlDriver, 'executeBatch')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  render(
    <AdaptersProvider value={account.adapters}>
      <StoreProvider store={account.store}>
        <VehicleServicesProvider value={createVehicleServices(account)}>
          <NavigationContainer
            initialState={{
              routes: [{ name: 'Home' }, { name: 'VehicleEdit' }],
            }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </VehicleServicesProvider>
      </StoreProvider>
    </AdaptersProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'Van 2');
  fireEvent.changeText(screen.getByLabelText('Year'), '2019');
  await pressSave(account);
  return account;
}

describe('Vehicle edit after a failed save', () => {
  it('shows the failure and keeps the typed values', async () => {
    await submitFormWithFullDisk();

    expect(screen.getByText(/Couldn't save this vehicle/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Van 2');
  });

  it('saves one vehicle and closes on the next attempt', async () => {
    const account = await submitFormWithFullDisk();

    await pressSave(account);

    expect(screen.getByText('Home screen')).toBeOnTheScreen();
    expect(await account.database.select().from(vehicles)).toMatchObject([
      { name: 'Van 2' },
    ]);
  });
});
