export { seatHolders } from './seats';
export { leaveCompany } from './people';
