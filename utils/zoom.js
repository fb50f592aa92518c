// A view is `{ x, y, scale }`: the offset of a picture's centre from its frame's, and its scale
// relative to the fitted size. A frame is `{ width, height, aspectRatio }`, with the picture's ratio.
// The functions are worklets, because gestures call them on the UI thread.

export const FITTED_VIEW = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 8;

function clampOffset(offset, pictureSize, frameSize) {
	"worklet";
	const limit = Math.max(pictureSize - frameSize, 0) / 2;
	return Math.min(Math.max(offset, -limit), limit);
}

/** Moves `view` by `change`, but no edge of the picture into the frame. */
export function panView({ x, y, scale }, change, frame) {
	"worklet";
	const pictureWidth = Math.min(frame.width, frame.height * frame.aspectRatio) * scale;
	return {
		x: clampOffset(x + change.x, pictureWidth, frame.width),
		y: clampOffset(y + change.y, pictureWidth / frame.aspectRatio, frame.height),
		scale,
	};
}

/** Scales `view` by `factor` around `focus`, a point measured from the frame's top left corner. */
export function zoomView(view, factor, focus, frame) {
	"worklet";
	const scale = Math.min(Math.max(view.scale * factor, 1), MAX_SCALE);
	const growth = scale / view.scale - 1;
	const change = {
		x: (view.x + frame.width / 2 - focus.x) * growth,
		y: (view.y + frame.height / 2 - focus.y) * growth,
	};
	return panView({ x: view.x, y: view.y, scale }, change, frame);
}
