import { useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { FITTED_VIEW, panView, zoomView } from "../../utils/zoom";

const ZOOM_STEP = 2;
const DOUBLE_TAP_SCALE = 3;

/**
 * Lets the user pinch, drag and double-tap `children`, which show a centred picture of
 * `aspectRatio`. `ref` has `zoomIn()` and `zoomOut()`.
 */
export default function ZoomView({ ref, aspectRatio, children }) {
	const [{ width, height }, setLayout] = useState({ width: 1, height: 1 });
	const frame = { width, height, aspectRatio: aspectRatio ?? width / height };
	const view = useSharedValue(FITTED_VIEW);

	function zoomAtCentre(factor) {
		view.set(withTiming(zoomView(view.get(), factor, { x: width / 2, y: height / 2 }, frame)));
	}
	useImperativeHandle(ref, () => ({
		zoomIn: () => zoomAtCentre(ZOOM_STEP),
		zoomOut: () => zoomAtCentre(1 / ZOOM_STEP),
	}));

	const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
		view.set(zoomView(view.get(), scaleChange, { x: focalX, y: focalY }, frame));
	});
	const pan = Gesture.Pan()
		.averageTouches(true)
		.onChange(({ changeX, changeY }) => {
			view.set(panView(view.get(), { x: changeX, y: changeY }, frame));
		});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onStart(({ x, y }) => {
			const { scale } = view.get();
			const factor = scale > 1 ? 1 / scale : DOUBLE_TAP_SCALE;
			view.set(withTiming(zoomView(view.get(), factor, { x, y }, frame)));
		});
	const transformStyle = useAnimatedStyle(() => {
		const { x, y, scale } = view.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});

	return (
		<GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
			<View
				collapsable={false}
				style={styles.frame}
				onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
			>
				<Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
