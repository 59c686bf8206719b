export { EmployeeScreen as default } from '@/features/employees/employee-screen';
