/** A permission that is granted unless `localStorage["standIn.<name>"]` is "denied". */
export function createStandInPermission(name) {
	const getPermission = async () => localStorage.getItem(`standIn.${name}`) ?? "granted";
	return { getPermission, requestPermission: getPermission };
}
