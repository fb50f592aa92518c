import { ADMIN_ROUTES } from "../../components/administration/routeNames";
import { ROUTES } from "../../constants/routes";

const isAllowed = (profile) => profile.employee.is_admin;

export default [
	{
		name: ADMIN_ROUTES.menu,
		path: "administration",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/AdministrationScreen").default,
	},
	{
		name: ADMIN_ROUTES.employees,
		path: "employees",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/EmployeesScreen").default,
	},
	{
		name: ADMIN_ROUTES.employee,
		path: "employees/:id",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/EmployeeScreen").default,
	},
	{
		name: ADMIN_ROUTES.employeeEditor,
		path: "employee-editor/:id?",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/EmployeeEditorScreen").default,
	},
	{
		name: ADMIN_ROUTES.accessCodes,
		path: "access-codes",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/AccessCodesScreen").default,
	},
	{
		name: ADMIN_ROUTES.devices,
		path: "devices",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/DevicesScreen").default,
	},
	{
		name: ADMIN_ROUTES.locations,
		path: "locations",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/LocationsScreen").default,
	},
	{
		name: ADMIN_ROUTES.facility,
		path: "facility",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/FacilityScreen").default,
	},
	{
		name: ADMIN_ROUTES.connection,
		path: "connections/:kind",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/ConnectionScreen").default,
	},
	{
		name: ADMIN_ROUTES.connectionEditor,
		path: "connection-editor/:kind",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/ConnectionEditorScreen").default,
	},
	{
		name: ADMIN_ROUTES.auditLog,
		path: "audit-log",
		isAllowed,
		getComponent: () => require("../../components/screens/manager/AuditLogScreen").default,
	},
	{
		name: ROUTES.changePassword,
		path: "change-password",
		getComponent: () => require("../../components/screens/ChangePasswordScreen").default,
	},
	{
		name: ROUTES.resetPassword,
		isPublic: true,
		getComponent: () => require("../../components/screens/ResetPasswordScreen").default,
	},
];
