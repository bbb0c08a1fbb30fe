import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { UiProvider } from "@/components/ui/UiProvider";

// Berlin's clocks skip this time, so it survives only if the picker works in UTC.
const WALL = Date.parse("2025-03-30T02:30:41Z");

async function openPicker(name) {
  const onChange = jest.fn();
  render(
    <UiProvider>
      <DateTimeField label="Start" wall={WALL} onChange={onChange} />
    </UiProvider>,
  );
  fireEvent.press(await screen.findByRole("button", { name }));
  await act(async () => {});
  const picker =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.UNSAFE_getByType("DateTimePicker").props;
  expect([picker.timeZoneName, picker.value.getTime()]).toEqual(["UTC", WALL]);
  return { onChange, pick: (iso) => act(() => picker.onValueChange({}, new Date(iso))) };
}

test("picking a day keeps the time to the second", async () => {
  const { onChange, pick } = await openPicker(/^Start, .*30.*2025/);
  pick("2025-03-29T02:30:00Z");
  expect(onChange).toHaveBeenCalledWith(Date.parse("2025-03-29T02:30:41Z"), "date");
});

test("accepting the time that is shown changes nothing", async () => {
  const { onChange, pick } = await openPicker(/^Start, 0?2:30/);
  pick("2025-03-30T02:30:00Z");
  expect(onChange).not.toHaveBeenCalled();
});
