import { describeAccountContract } from './describeAccountContract';
import { describeDocumentContract } from './describeDocumentContract';
import { createGoDriver } from './ServerDriver';

const driver = createGoDriver();

describeAccountContract(driver);
describeDocumentContract(driver);
