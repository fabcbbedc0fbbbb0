mod balance;
mod balance_property;
mod entries;
mod extra_fees;
mod payments;
mod purchase_review;
mod purchases;
mod requests;
