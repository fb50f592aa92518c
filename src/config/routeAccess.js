import { createContext, useContext } from "react";

export const RouteAccessContext = createContext(() => true);

/** Returns `canOpenRoute(name)`: true when the route exists and the employee may open it. */
export function useCanOpenRoute() {
	return useContext(RouteAccessContext);
}
