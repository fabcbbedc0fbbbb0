mod instances;

pub use instances::recompute_todo_instances;
