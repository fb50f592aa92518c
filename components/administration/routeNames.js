import { ROUTES } from "../../constants/routes";

export const ADMIN_ROUTES = {
	menu: ROUTES.administration,
	employees: "Employees",
	employee: "Employee",
	employeeEditor: "EmployeeEditor",
	accessCodes: "AccessCodes",
	devices: "Devices",
	locations: "Locations",
	facility: "Facility",
	connection: "Connection",
	connectionEditor: "ConnectionEditor",
	auditLog: "AuditLog",
};
