import type { ReactElement } from 'react';
import { type TextInputProps, View } from 'react-native';

import type { Vehicle } from '../../../../core/database/schema';
import type { ScreenProps } from '../../../../navigation/types';
import {
  Banner,
  Button,
  DiscardChangesGuard,
  FormTextField,
  Screen,
} from '../../../../shared/components';
import { FuelTypeField } from '../../components/fuel-type-field.component';
import { VehicleLoader } from '../../components/vehicle-loader.component';
import type { VehicleFormValues } from '../../schemas/vehicle.schema';
import { styles } from './vehicle-edit.style';
import { useVehicleEditViewModel } from './vehicle-edit.view-model';

export function VehicleEditScreen({
  route,
}: ScreenProps<'VehicleEdit'>): ReactElement {
  return route.params ? (
    <VehicleLoader vehicleId={route.params.vehicleId}>
      {vehicle => <VehicleForm vehicle={vehicle} />}
    </VehicleLoader>
  ) : (
    <VehicleForm />
  );
}

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const viewModel = useVehicleEditViewModel(vehicle);
  const { control, setFocus } = viewModel.form;

  const getTextInputProps = (
    nextField: keyof VehicleFormValues,
  ): Omit<TextInputProps, 'style'> => ({
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  });

  return (
    <Screen
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      hasBackButton
      contentStyle={styles.content}
      footer={
        <>
          {viewModel.saveError ? (
            <Banner tone="danger" message={viewModel.saveError} />
          ) : null}
          <Button
            label="Save vehicle"
            isLoading={viewModel.isSaving}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="car-outline"
        placeholder="Family car, Van 2…"
        {...getTextInputProps('make')}
      />
      <View style={styles.fieldPair}>
        <FormTextField
          control={control}
          name="make"
          label="Make"
          placeholder="Optional"
          style={styles.pairedField}
          {...getTextInputProps('model')}
        />
        <FormTextField
          control={control}
          name="model"
          label="Model"
          placeholder="Optional"
          style={styles.pairedField}
          {...getTextInputProps('year')}
        />
      </View>
      <View style={styles.fieldPair}>
        <FormTextField
          control={control}
          name="year"
          label="Year"
          placeholder="YYYY"
          inputMode="numeric"
          style={styles.pairedField}
          {...getTextInputProps('plate')}
        />
        <FormTextField
          control={control}
          name="plate"
          label="Plate"
          placeholder="Optional"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={styles.pairedField}
        />
      </View>
      <FuelTypeField control={control} />
      {!vehicle && (
        <FormTextField
          control={control}
          name="reading"
          label="Odometer"
          icon="speedometer-outline"
          placeholder="Optional"
          inputMode="decimal"
          suffix={viewModel.distanceUnit}
          hint={
            viewModel.parsedReadingHint ??
            "Today's reading. Each trip you record is added to it."
          }
        />
      )}
      <DiscardChangesGuard hasChanges={viewModel.hasChanges} />
    </Screen>
  );
}
