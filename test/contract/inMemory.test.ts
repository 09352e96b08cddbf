import { describeAccountContract } from './describeAccountContract';
import { describeDocumentContract } from './describeDocumentContract';
import { createInMemoryDriver } from './ServerDriver';

const driver = createInMemoryDriver();

describeAccountContract(driver);
describeDocumentContract(driver);
