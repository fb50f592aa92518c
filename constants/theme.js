export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADII = { small: 10, button: 14, card: 18, full: 999 };
export const TOUCH_TARGET = 48;
export const MAX_FONT_SCALE = 1.3;

export const FONTS = {
	regular: "Inter_400Regular",
	medium: "Inter_500Medium",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
};

export const TYPOGRAPHY = {
	display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
	title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
	heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
	subheading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.1 },
	bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
	body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
	captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
	caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
	label: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
};

const BRAND_COLORS = {
	gradientStart: "#F59E0B",
	gradientEnd: "#D97706",
	onGradient: "#0F172A",
	halo: "rgba(245, 158, 11, 0.35)",
	paper: "#E9E6DF",
	backdrop: "rgba(2, 6, 23, 0.6)",
};

// A tone is a colour for text and icons with the fill on which it keeps a contrast of 4.5:1.
function createTone(color, fill) {
	return { color, fill, border: `${color}80` };
}

function createTheme({ isDark, colors, fills }) {
	const tones = { neutral: createTone(colors.secondary, fills.neutral) };
	for (const name of ["accent", "success", "error", "info", "marking"]) {
		tones[name] = createTone(colors[name], fills[name]);
	}
	return { isDark, colors: { ...BRAND_COLORS, ...colors }, tones };
}

export const DARK_THEME = createTheme({
	isDark: true,
	colors: {
		background: "#0C0F17",
		card: "#151923",
		elevated: "#1E2433",
		highlight: "#252321",
		glow: "#2F2415",
		border: "rgba(148, 163, 184, 0.14)",
		outline: "#64748B",
		text: "#F8FAFC",
		secondary: "#94A3B8",
		accent: "#F59E0B",
		success: "#10B981",
		error: "#FB7185",
		info: "#0EA5E9",
		marking: "#A78BFA",
	},
	fills: {
		neutral: "#272C38",
		accent: "#382E21",
		success: "#142F30",
		error: "#352531",
		info: "#122B3D",
		marking: "#292941",
	},
});

export const LIGHT_THEME = createTheme({
	isDark: false,
	colors: {
		background: "#F8FAFC",
		card: "#FFFFFF",
		elevated: "#F1F5F9",
		highlight: "#FFFAF2",
		glow: "#FFF2DC",
		border: "rgba(15, 23, 42, 0.10)",
		outline: "#7C8BA1",
		text: "#0F172A",
		secondary: "#475569",
		accent: "#B45309",
		success: "#047857",
		error: "#BE123C",
		info: "#0369A1",
		marking: "#6D28D9",
	},
	fills: {
		neutral: "#E8EDF3",
		accent: "#FFF2DC",
		success: "#DFF3EA",
		error: "#FBE3E8",
		info: "#DEEEF8",
		marking: "#ECE4FB",
	},
});
