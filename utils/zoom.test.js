import { FITTED_VIEW, panView, zoomView } from "./zoom";

// The fitted picture is 400 by 400.
const FRAME = { width: 400, height: 600, aspectRatio: 1 };

test("the point under the fingers stays in place", () => {
	expect(zoomView(FITTED_VIEW, 4, { x: 300, y: 250 }, FRAME)).toEqual({
		x: -300,
		y: 150,
		scale: 4,
	});
});

test("dragging stops at the edges of the picture", () => {
	const view = panView({ x: 0, y: 0, scale: 2 }, { x: 999, y: -999 }, FRAME);

	expect(view).toEqual({ x: 200, y: -100, scale: 2 });
});

test("zooming out stops at the fitted picture", () => {
	const view = zoomView({ x: 200, y: 100, scale: 2 }, 0.1, { x: 400, y: 600 }, FRAME);

	expect(view).toEqual(FITTED_VIEW);
});
