import Ionicons from "@expo/vector-icons/Ionicons";
import { NavigationContainer, useRoute } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef, useState } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";
import "../../src/i18n";
import { Button, OverlayHost, Sheet, Text, TextField } from ".";

const Stack = createNativeStackNavigator();

function RouteName() {
	return <Text>Route {useRoute().name}</Text>;
}

function FormScreen() {
	const [openCount, setOpenCount] = useState(0);
	const [name, setName] = useState("");
	return (
		<>
			<Button label="Open form" onPress={() => setOpenCount(1)} />
			<Sheet isOpen={openCount > 0} title="Form sheet" onClose={() => setOpenCount(0)}>
				<RouteName />
				<TextField label="Name" value={name} onChangeText={(text) => setName(text.trim())} />
				<Button label="Open picker" onPress={() => setOpenCount(2)} />
				<Sheet isOpen={openCount > 1} title="Picker sheet" onClose={() => setOpenCount(1)}>
					<Button label="Close both" onPress={() => setOpenCount(0)} />
				</Sheet>
			</Sheet>
		</>
	);
}

function OtherScreen() {
	return null;
}

function pressButton(name) {
	fireEvent.press(screen.getByRole("button", { name }));
}

function openForm() {
	const navigationRef = createRef();
	render(
		<NavigationContainer ref={navigationRef}>
			<OverlayHost>
				<Stack.Navigator>
					<Stack.Screen name="Form" component={FormScreen} />
					<Stack.Screen name="Other" component={OtherScreen} />
				</Stack.Navigator>
			</OverlayHost>
		</NavigationContainer>,
	);
	pressButton("Open form");
	return navigationRef.current;
}

beforeAll(() => Ionicons.loadFont());
afterEach(() => jest.restoreAllMocks());

test("screen readers reach only the sheet on top", () => {
	openForm();

	pressButton("Open picker");

	expect(screen.getAllByText(/ sheet$|Open form/)).toEqual([screen.getByText("Picker sheet")]);
});

test("two stacked sheets close together", () => {
	openForm();
	pressButton("Open picker");

	pressButton("Close both");

	expect(screen.queryByText(/ sheet$/, { includeHiddenElements: true })).toBeNull();
	expect(screen.getByText("Open form")).toBeOnTheScreen();
});

test("the system's back gesture closes only the sheet on top", () => {
	const addListener = jest.spyOn(BackHandler, "addEventListener");
	openForm();
	pressButton("Open picker");

	if (Platform.OS === "android") act(() => expect(addListener.mock.lastCall[1]()).toBe(true));
	else fireEvent(screen.getByLabelText("Picker sheet"), "accessibilityEscape");

	expect(screen.queryByText("Picker sheet")).toBeNull();
	expect(screen.getByText("Form sheet")).toBeOnTheScreen();
});

test("a sheet keeps the route of its screen", () => {
	openForm();

	expect(screen.getByText("Route Form")).toBeOnTheScreen();
});

test("a sheet does not cover another screen", () => {
	const navigation = openForm();

	act(() => navigation.navigate("Other"));

	expect(screen.queryByText("Form sheet", { includeHiddenElements: true })).toBeNull();
});

test("opening a sheet dismisses the keyboard of the covered field", () => {
	openForm();
	const dismiss = jest.spyOn(Keyboard, "dismiss");

	pressButton("Open picker");

	expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a field in a sheet shows the value that its caller chose", () => {
	openForm();

	fireEvent.changeText(screen.getByLabelText("Name"), " Milk ");

	expect(screen.getByLabelText("Name").props.value).toBe("Milk");
});
