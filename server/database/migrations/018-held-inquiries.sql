-- The version that a hold was made for. The guest may since have revised to another time.
ALTER TABLE windows ADD heldInquiryId TEXT;
UPDATE windows SET heldInquiryId = inbox.inquiryId FROM inbox
WHERE inbox.dealId = windows.dealId AND heldUntil IS NOT NULL;
